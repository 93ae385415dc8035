export {Root as default} from '~/pages/root/Root';
