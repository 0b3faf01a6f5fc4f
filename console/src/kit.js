export * from '../../app/src/shared';
export * from '../../app/src/theme';
