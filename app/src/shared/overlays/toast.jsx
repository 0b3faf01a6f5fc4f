import Toast from 'react-native-simple-toast';

export const showToast = message => Toast.show(message, Toast.LONG);

/** A phone draws its own toasts. */
export const ToastHost = () => null;
