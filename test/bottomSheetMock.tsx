import { useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Unlike the library's own mock, this one hides closed content and reports its dismissal. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange(0);
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
