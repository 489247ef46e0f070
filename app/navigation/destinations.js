import { createNavigationContainerRef } from '@react-navigation/native';
import { showOnly } from '../store/listFilters';

export const navigator = createNavigationContainerRef();

export const openTask = (id) => navigator.navigate('Task', { id });

export const openNewTask = (params) => navigator.navigate('NewTask', params);

export const openTaskEditor = (id) => navigator.navigate('EditTask', { id });

export const openReview = () => navigator.navigate('Review');

export const openNewPerson = () => navigator.navigate('NewPerson');

export const openPersonEditor = (id) => navigator.navigate('EditPerson', { id });

export function openTaskList(filters) {
  showOnly(filters);
  navigator.navigate('Tabs', { screen: 'Tasks' });
}
