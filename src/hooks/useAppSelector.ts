import { useSelector } from 'react-redux';
import type { RootState } from '../redux/types';

export const useAppSelector = useSelector.withTypes<RootState>();
