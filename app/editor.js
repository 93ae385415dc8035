export {Editor as default} from '~/pages/editor/Editor';
