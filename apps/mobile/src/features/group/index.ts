export { GroupPicker } from './presentations/group-picker';
export { useGroupName, useGroups } from './presentations/use-groups';
