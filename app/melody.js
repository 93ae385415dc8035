export {Melody as default} from '~/pages/melody/Melody';
