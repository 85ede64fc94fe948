// The three roles, and the groups that permissions name.
export const ROLES = ['operator', 'inspector', 'supervisor'];
export const INSPECTORS = ['inspector', 'supervisor'];
export const SUPERVISORS = ['supervisor'];
