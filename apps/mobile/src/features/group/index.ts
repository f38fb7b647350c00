export { GroupPicker } from './presentations/group-picker';
export { useGroupName, useGroups } from './presentations/use-groups';
export { groupsQuery } from './repositories/group-queries';
