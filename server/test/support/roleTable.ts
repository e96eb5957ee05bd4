// The entries of all features' files under roles/.

import type { RoleTable } from './roles';

const files = import.meta.glob<RoleTable>('../roles/*.ts', { eager: true, import: 'table' });

export const roleTable: RoleTable = Object.assign({}, ...Object.values(files));
