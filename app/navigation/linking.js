import { Platform } from 'react-native';

/** Gives each screen an address, so that a browser's Back, reload and bookmarks work. */
export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: 'dashboard',
          Tasks: 'tasks',
          MyWork: 'my-tasks',
          People: 'people',
          Profile: 'profile',
        },
      },
      NewTask: 'tasks/new',
      Task: 'tasks/:id',
      EditTask: 'tasks/:id/edit',
      Review: 'review',
      NewPerson: 'people/new',
      EditPerson: 'people/:id',
      OrgSettings: 'settings',
      Password: 'password',
    },
  },
};

/** Makes navigation start from the first screen the next time that it is mounted. */
export function forgetAddress() {
  if (linking.enabled) history.replaceState(null, '', '/app/');
}
