export {Export as default} from '~/pages/export/Export';
