export { FavouriteButton } from './FavouriteButton';
export { sportDetails } from './sport-details';
export { SportList } from './SportList';
