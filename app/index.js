export {Library as default} from '~/pages/library/Library';
