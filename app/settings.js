export {Settings as default} from '~/pages/settings/Settings';
