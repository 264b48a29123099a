export type LoadStatus = 'LOADING' | 'READY' | 'ERROR';
