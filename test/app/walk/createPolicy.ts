import {
  createControlAction,
  createSystemAction,
  SYSTEM_EVENTS,
} from './actions';

const ROUTE_PROBABILITY = 0.88;
const SYSTEM_EVENT_PROBABILITY = { onRoute: 0.45, offRoute: 0.1 };

function matchControls(controls, pattern) {
  const expression = new RegExp(`^(${pattern})$`);
  return controls.filter(({ name }) => expression.test(name));
}

/** Returns chooseAction(screenState, progress), which advances progress.routeIndex along progress.route. Without progress, it walks freely. */
export function createPolicy(phone, random) {
  const useCounts = new Map();

  function operateAny(controls) {
    return (
      controls.length > 0 &&
      createControlAction(phone, random, random.pickItem(controls))
    );
  }

  /** Prefers the least used of three names. Names that differ only in digits, such as dates, are one. */
  function chooseRandomControl({ controls }) {
    const getGroup = ({ name }) => name.replace(/\d+/g, '');
    const getUseCount = group => useCounts.get(group) ?? 0;
    const groups = [...new Set(controls.map(getGroup))];
    const [group] = [1, 2, 3]
      .map(() => random.pickItem(groups))
      .sort((first, second) => getUseCount(first) - getUseCount(second));
    useCounts.set(group, getUseCount(group) + 1);
    return operateAny(controls.filter(control => getGroup(control) === group));
  }

  /** Answers a dialog, or changes a field that shows an error. */
  function resolvePrompt({ controls, findViews }) {
    const [errorView] = findViews(/^error-(?!banner|log)/);
    const fieldName = errorView?.props.testID.slice('error-'.length);
    if (/location/i.test(fieldName) && !phone.gpsChanges) {
      return createSystemAction(phone, 'goodGps');
    }
    const answer = random.getFraction() < 0.8 ? 'confirm' : '.*';
    return operateAny(
      matchControls(
        controls,
        `dialog-${answer}|field-${fieldName}(-.*)?|${fieldName}-(use-gps|accept)`,
      ),
    );
  }

  /** Takes the next entry of the route, or else the latest earlier one that is on the screen. */
  function followRoute({ controls }, progress) {
    const { route, routeIndex } = progress;
    if (route[routeIndex] in SYSTEM_EVENTS) {
      return createSystemAction(phone, route[progress.routeIndex++]);
    }
    const index = route
      .slice(0, routeIndex + 1)
      .findLastIndex(pattern => matchControls(controls, pattern).length > 0);
    if (index < 0) {
      return false;
    }
    progress.routeIndex = index + 1;
    return operateAny(matchControls(controls, route[index]));
  }

  return function chooseAction(screenState, progress) {
    let action;
    if (progress && random.getFraction() < ROUTE_PROBABILITY) {
      action = resolvePrompt(screenState) || followRoute(screenState, progress);
    } else if (
      random.getFraction() <
      SYSTEM_EVENT_PROBABILITY[progress ? 'onRoute' : 'offRoute']
    ) {
      const eventName = random.pickItem(Object.keys(SYSTEM_EVENTS));
      action = createSystemAction(phone, eventName);
    } else {
      action =
        (random.getFraction() < 0.5 && resolvePrompt(screenState)) ||
        chooseRandomControl(screenState);
    }
    return action || createSystemAction(phone, 'back');
  };
}
