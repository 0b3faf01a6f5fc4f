import { errorCodes } from '@react-native-documents/picker';

/** The system's file dialogs report being closed as an error. */
export function nullIfDismissed(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}
