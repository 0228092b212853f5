// The sheet's own input calls an API that react-native-web lacks, and a browser needs no help.
export { TextInput as SheetTextInput } from 'react-native';
