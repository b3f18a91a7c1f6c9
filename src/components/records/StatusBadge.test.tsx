import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { render } from '@testing-library/react-native';
import { FormattingContext } from '../../context/PreferencesContext';
import { createI18n } from '../../i18n/createI18n';
import { getDefinition } from '../../domain/records/record';
import { StatusBadge } from './StatusBadge';

it.each(['livestockKill', 'rescue'])(
  'gives each status of a %s its own colour and icon',
  type => {
    const { name, options } = getDefinition(type).status;
    const icons = render(
      <FormattingContext value={{ t: createI18n('en').t }}>
        {options.map(status => (
          <StatusBadge key={status} record={{ type, [name]: status }} />
        ))}
      </FormattingContext>,
    ).UNSAFE_getAllByType(Ionicons);
    for (const propName of ['color', 'name']) {
      expect(new Set(icons.map(({ props }) => props[propName])).size).toBe(
        options.length,
      );
    }
  },
);
