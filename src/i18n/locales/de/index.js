import 'moment/locale/de';

export {default as common} from './common.json';
export {default as devices} from './devices.json';
export {default as diagnosis} from './diagnosis.json';
export {default as errors} from './errors.json';
export {default as health} from './health.json';
export {default as home} from './home.json';
export {default as lanTools} from './lanTools.json';
export {default as lookups} from './lookups.json';
export {default as passwords} from './passwords.json';
export {default as premium} from './premium.json';
export {default as privacy} from './privacy.json';
export {default as reference} from './reference.json';
export {default as settings} from './settings.json';
export {default as sharing} from './sharing.json';
export {default as speed} from './speed.json';
export {default as status} from './status.json';
export {default as tools} from './tools.json';
