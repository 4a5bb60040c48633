import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { toCalendarDate } from '@/lib/dates';
import { NativeDateTimePicker } from '@/lib/device/NativeDateTimePicker';
import { createFormatter } from '@/lib/format';
import { createI18n } from '@/lib/i18n';

function renderPicker(limits) {
  render(
    <I18nextProvider i18n={createI18n(createFormatter({ language: 'en' }))}>
      <NativeDateTimePicker mode="date" initialValue="2027-03-15" {...limits} />
    </I18nextProvider>,
  );
  return screen.getByTestId('date-time-picker').props;
}

it.each([
  [{ minimumDate: '2027-04-01' }, '2027-04-01'],
  [{ maximumDate: '2027-02-28' }, '2027-02-28'],
  [{ minimumDate: '2027-01-01', maximumDate: '2027-12-31' }, '2027-03-15'],
])('opens within %j', (limits, expectedDate) => {
  expect(toCalendarDate(renderPicker(limits).date)).toBe(expectedDate);
});

it('passes no minimum that is after the maximum', () => {
  const { minimumDate } = renderPicker({ minimumDate: '2027-04-01', maximumDate: '2027-03-15' });

  expect(minimumDate).toBeUndefined();
});
