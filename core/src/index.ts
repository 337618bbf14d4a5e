export * from './paintings/catalogue';
export * from './reveal';
