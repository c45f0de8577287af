/** Props of the modal date picker, which is open while mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
