import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IncomingItem, OutputFile } from '../adapters/platform';
import type { Coordinates } from '../domain/location/location';
import type { Bounds } from '../domain/map/bounds';
import type { StoredTrack } from '../domain/patrol/storedTrack';
import type { Photo } from '../domain/photos/photo';
import type { OptionValue } from '../domain/records/definition';
import type { FieldMatch } from '../domain/records/fieldMatch';
import type { RecordType } from '../domain/records/record';
import type { RecordSelection } from '../domain/reports/recordSelection';
import type { DateRange } from '../domain/time/dateRange';

export type RouteParameters = {
  ProfileSetup: undefined;
  /** Restore on first launch, before a profile exists. */
  Restore: undefined;
  IncomingFile: { item: IncomingItem };
  Home: undefined;
  Profile: undefined;
  Drafts: { recordType?: RecordType } | undefined;
  /** The optional parameters are initial filters, which the user can remove. */
  RecordList: {
    recordType: RecordType;
    statuses?: readonly OptionValue[];
    dateRange?: DateRange;
    fieldMatch?: FieldMatch;
    /** Records that no other filter describes. */
    subset?: { label: string; recordIds: readonly string[] };
  };
  /** With recordId, the form opens that draft or else that saved record. */
  RecordForm: {
    recordType: RecordType;
    recordId?: string;
    /** `release` asks for a rescue's release; `correction` returns to the tally after Save; `addClaim` adds a line to an incident. */
    mode?: 'release' | 'correction' | 'addClaim';
    /** Makes a new tree the next one of that tally. */
    tallyId?: string;
    /** Starts a new diary entry on date. */
    newTour?: { date: string; repeatsLastTour: boolean };
  };
  PendingClaims: undefined;
  /** Opens on the month of date, by default today. */
  DiaryCalendar: { date: string } | undefined;
  RecordDetail: { recordId: string };
  /** The form of resultId has photos already. Without a form, the new photos stay unfiled. */
  Camera: { resultId: string; photos: Photo[] } | undefined;
  PhotoSet: { photoSetId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  /** resultId makes the map pick a point for a form. track is drawn in bold. */
  Map:
    | {
        center?: Coordinates;
        bounds?: Bounds;
        minZoom?: number;
        track?: StoredTrack;
        resultId?: string;
      }
    | undefined;
  Reports: undefined;
  Summary: Partial<Pick<RecordSelection, 'type' | 'source'>>;
  /** files are the parts of one PDF report. */
  PdfPreview: { files: OutputFile[] };
  Staff: { dateRange: DateRange } | undefined;
  /** Lists the received records that match filter. */
  StaffRecords: { filter: Partial<RecordSelection>; title?: string };
  TallyList: undefined;
  Tally: { tallyId: string };
  VolumeMethods: undefined;
  /** Without tableId, the table is new. */
  VolumeTable: { tableId: string } | undefined;
  /** Without recordType the headings decide it. Without file the user picks one. */
  Import:
    | { recordType?: RecordType; file?: { fileName: string; path: string } }
    | undefined;
  Settings: undefined;
  Postings: undefined;
  About: undefined;
  Storage: undefined;
  ErrorLog: undefined;
};

export type RouteProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
