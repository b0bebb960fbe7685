import { company } from './company';
import { cycles } from './cycles';
import { competitors, products } from './products';
import { territories } from './territories';
import { users } from './users';

/**
 * What SetupListPage and SetupFormPage need to know of each kind of set-up record. Its words are
 * under the same key in `adminStrings.kinds`.
 *
 * - `type`, `icon`, and `isImported` if it can come from a spreadsheet.
 * - `selectRows(state)`: its records in order, each with a `detail` line and perhaps a `tag`.
 * - `blank(state, today)`: the values that its form edits besides the name, for a new record.
 * - `Fields`: the inputs for those.
 * - `Status`, `Actions`: what stands above and below the form of a saved record, if not the usual.
 */
export const SETUP_KINDS = { users, territories, products, competitors, cycles, company };
