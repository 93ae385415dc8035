export {Generator as default} from '~/pages/generator/Generator';
