import { createDatePicker } from '../fakes/createDatePicker';

const INPUT_STYLE = { padding: 8, font: '17px system-ui' };

export const BrowserDatePicker = createDatePicker(
  ({ label, date, minimumDate, maximumDate, onChange }) => (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      style={INPUT_STYLE}
      onChange={event => onChange(event.target.value)}
    />
  ),
);
