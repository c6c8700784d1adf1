import { useDispatch } from 'react-redux';
import type { AppDispatch } from '../redux/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
