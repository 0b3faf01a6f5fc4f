export * from '../../app/src/shared';
export * from '../../app/src/theme';
export { Table } from './parts/Table';
