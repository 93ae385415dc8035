export {ToLibrary as default} from '~/pages/root/ToLibrary';
