export const MAP_SCHEMA: string[] = [];
