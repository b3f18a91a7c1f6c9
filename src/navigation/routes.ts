import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinates } from '../domain/geo/location';
import type { Photo } from '../domain/photo';
import type { OptionValue } from '../domain/records/definition';
import type { RecordType } from '../domain/records/record';

export type RouteParameters = {
  ProfileSetup: undefined;
  /** Restore on first launch, before a profile exists. */
  Restore: undefined;
  Home: undefined;
  Profile: undefined;
  Drafts: { recordType?: RecordType } | undefined;
  RecordList: { recordType: RecordType; statuses?: readonly OptionValue[] };
  /** With recordId, the form opens that draft or else that saved record. */
  RecordForm: {
    recordType: RecordType;
    recordId?: string;
    /** `release` asks for a rescue's release; `correction` returns to the tally after Save. */
    mode?: 'release' | 'correction';
  };
  RecordDetail: { recordId: string };
  Camera: { resultId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  /** resultId makes the map pick a point for a form; target draws the way to a point. */
  Map:
    | { center?: Coordinates; target?: Coordinates; resultId?: string }
    | undefined;
  /** With recordId, the report is of that one record. */
  Reports: { recordType: RecordType; recordId?: string } | undefined;
  Settings: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
