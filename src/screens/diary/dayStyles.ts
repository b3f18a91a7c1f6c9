import type { IconName } from '../../components/ui/Icon';
import type { DayStatus } from '../../domain/diary/calendarDays';
import type { ColorName } from '../../theme/palettes';

/** Each status has its own icon, so that colour is never the only signal. */
export const DAY_STYLES = {
  tour: {
    labelKey: 'options.tour',
    icon: 'walk',
    color: 'info',
    surface: 'infoSurface',
  },
  headquarters: {
    labelKey: 'options.headquarters',
    icon: 'business-outline',
    color: 'accent',
    surface: 'accentSurface',
  },
  holiday: {
    labelKey: 'options.holiday',
    icon: 'sunny-outline',
    color: 'secondaryText',
    surface: 'secondSurface',
  },
  leave: {
    labelKey: 'options.leave',
    icon: 'home-outline',
    color: 'secondaryText',
    surface: 'secondSurface',
  },
  damaged: {
    labelKey: 'damage.title',
    icon: 'warning-outline',
    color: 'danger',
    surface: 'dangerSurface',
  },
  missing: {
    labelKey: 'calendar.noEntry',
    icon: 'help-outline',
    color: 'warning',
    surface: 'background',
  },
  future: {
    labelKey: 'calendar.noEntry',
    icon: null,
    color: 'mutedText',
    surface: 'background',
  },
} as const satisfies Record<
  DayStatus,
  {
    labelKey: string;
    icon: IconName | null;
    color: ColorName;
    surface: ColorName;
  }
>;
