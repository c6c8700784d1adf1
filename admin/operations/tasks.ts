import { groupItems } from '../../src/domain/dispatch/group-items';
import type { Company } from '../../src/domain/schemas/company';
import type { Room, Site } from '../../src/domain/schemas/site';
import {
  type Change,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { AdminError, assertNoIssues } from './errors';
import { deriveId, findDuplicateKeys } from './keys';
import { readSitesById } from './sites';

/** Below Firestore's limit of 1 MiB per document, with room for the site's other fields. */
const MAX_ROOMS_BYTES = 900_000;

/** The key is the site, `roomName` and `title`. */
export interface TaskInput {
  siteId: string;
  roomName: string;
  title: string;
  isSpecialRequest?: boolean;
  /** ISO weekdays. Omitted or empty means every day. */
  weekdays?: number[];
}

function getTaskId({ siteId, roomName, title }: TaskInput): string {
  return deriveId(siteId, roomName, title);
}

function buildRooms(siteTasks: readonly TaskInput[]): Room[] {
  const roomsById = new Map<string, Room>();
  for (const task of siteTasks) {
    const id = deriveId(task.siteId, task.roomName);
    const room = roomsById.get(id) ?? {
      id,
      name: task.roomName,
      sort: roomsById.size,
      tasks: [],
    };
    room.tasks.push({
      id: getTaskId(task),
      title: task.title,
      isSpecialRequest: task.isSpecialRequest ?? false,
      weekdays: task.weekdays ?? [],
    });
    roomsById.set(id, room);
  }
  return [...roomsById.values()];
}

/** Replaces the task list of each site that `inputs` name. Rooms and tasks keep the order of `inputs`. */
export async function planTasks(
  context: AdminContext,
  company: Company,
  inputs: readonly TaskInput[],
): Promise<Change<'sites'>[]> {
  assertNoIssues(
    findDuplicateKeys(
      inputs.map(getTaskId),
      'title',
      'An earlier row has the same site, room and task.',
    ),
  );
  const storedSites = await readSitesById(context, company);
  const tasksBySiteId = groupItems(inputs, task => task.siteId);
  return [...tasksBySiteId].map(([siteId, siteTasks]) => {
    const site = storedSites.get(siteId);
    if (!site) {
      throw new AdminError(`No site has the id "${siteId}".`);
    }
    const rooms = buildRooms(siteTasks);
    if (Buffer.byteLength(JSON.stringify(rooms)) > MAX_ROOMS_BYTES) {
      throw new AdminError(
        `The ${siteTasks.length} tasks of site "${site.name}" exceed ${MAX_ROOMS_BYTES} bytes. Divide the site, for example by building.`,
      );
    }
    return planChange('sites', site, { rooms });
  });
}

/** Returns the sites with their new rooms. */
export async function upsertTasks(
  context: AdminContext,
  company: Company,
  inputs: readonly TaskInput[],
): Promise<Site[]> {
  const changes = await planTasks(context, company, inputs);
  await writeChanges(context, changes);
  return listPlannedDocuments(changes);
}
