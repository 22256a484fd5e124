export { parseAddresses } from "./addresses";
export { groupCreator } from "./group-creator";
export type { GroupCreator } from "./group-creator";
export { inviteAll } from "./invitations";
export type { InvitationReport } from "./invitations";
export { namesakeIds, ownerFirst, searchAccounts } from "./people";
export { roleFilters, withRoles } from "./roles";
export type { RoleFilter } from "./roles";
export { pick, placesLeft, unpick } from "./selection";
