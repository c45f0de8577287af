import { TextInput } from 'react-native';

import { createDatePicker } from './createDatePicker';

export const FakeDatePicker = createDatePicker(({ label, date, onChange }) => (
  <TextInput aria-label={label} value={date} onChangeText={onChange} />
));
