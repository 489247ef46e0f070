import { patchPerson, postPerson } from '../api/people';
import { currentUser, receiveMe } from './profile';
import { refreshWatched } from './queries';

export { postInvitation as resendInvitation } from '../api/people';

export async function addPerson(fields) {
  const person = await postPerson(fields);
  refreshWatched();
  return person;
}

export async function changePerson(id, changes) {
  const person = await patchPerson(id, changes);
  if (id === currentUser().id) receiveMe(person);
  refreshWatched();
  return person;
}
