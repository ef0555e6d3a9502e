import type { Rows } from '../rows';

// The operator import writes ../operatorAddresses.json, which git ignores. A
// file resolves before a folder, so it then takes the place of this module.
const NOT_IMPORTED: Rows = [];

export default NOT_IMPORTED;
