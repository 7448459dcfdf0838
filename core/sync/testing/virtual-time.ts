export * from '../../testing/virtual-time';
