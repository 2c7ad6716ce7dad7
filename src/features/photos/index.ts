export {Photo} from './Photo';
export {PhotoPickerSheet} from './PhotoPickerSheet';
export {ProductPhoto} from './ProductPhoto';
export {getImageUri} from './usePhoto';
