export { useBlock } from './presentations/use-block';
