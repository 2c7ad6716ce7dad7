export {getImageUri} from '../../sync/hooks';
export {Photo} from './Photo';
export {PhotoPickerSheet} from './PhotoPickerSheet';
export {ProductPhoto} from './ProductPhoto';
export {ThumbnailCacheUpdater} from './ThumbnailCacheUpdater';
