// op-sqlite needs this module only under Metro.
export default undefined;
