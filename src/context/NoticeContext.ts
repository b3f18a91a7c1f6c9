import { createStore, type Store } from '../hooks/ui/useStore';
import { createRequiredContext } from './createRequiredContext';

export interface NoticeAction {
  label: string;
  onPress(): void;
  /** How long the action is offered, counted from the call that shows it. */
  durationMs: number;
  testID: string;
}

export interface Notice {
  tone: 'info' | 'error';
  text: string;
  action?: NoticeAction;
  /** It stays until it is removed or replaced. */
  isPersistent?: boolean;
}

/** From the lowest layer to the highest. */
export const OUTLET_LAYERS = ['screen', 'content', 'sheet', 'dialog'] as const;

export interface Outlet {
  id: string;
  layer: (typeof OUTLET_LAYERS)[number];
}

export interface NoticeState {
  plainNotice?: Notice;
  actionNotice?: Notice;
  /** The plain notice whose duration has started. */
  displayedNotice?: Notice;
  outlets: readonly Outlet[];
}

export interface NoticeStore extends Store<NoticeState> {
  addNotice(notice: Notice): void;
  removeNotice(notice: Notice): void;
  /** Starts the duration of a notice without an action. */
  markDisplayed(notice: Notice): void;
  /** Returns the function that unregisters outlet. */
  registerOutlet(outlet: Outlet): () => void;
}

/** Holds the newest notice with an action and the newest without one. */
export function createNoticeStore(): NoticeStore {
  const store = createStore<NoticeState>({ outlets: [] });
  const updateState = (changes: Partial<NoticeState>) =>
    store.setValue({ ...store.getValue(), ...changes });
  const getKey = ({ action }: Notice) =>
    action ? 'actionNotice' : 'plainNotice';
  return {
    ...store,
    addNotice: notice => updateState({ [getKey(notice)]: notice }),
    removeNotice(notice) {
      if (store.getValue()[getKey(notice)] === notice) {
        updateState({ [getKey(notice)]: undefined });
      }
    },
    markDisplayed: displayedNotice => updateState({ displayedNotice }),
    registerOutlet(outlet) {
      updateState({ outlets: [...store.getValue().outlets, outlet] });
      return () =>
        updateState({
          outlets: store.getValue().outlets.filter(other => other !== outlet),
        });
    },
  };
}

export const [NoticeContext, useNoticeStore] =
  createRequiredContext<NoticeStore>('NoticeContext');
