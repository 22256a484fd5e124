import { withOwnersRights } from "../database/functions";

export const memberFunctions = /* sql */ `
-- Returns the sessions that it ended. The password stays, so that its holder can be told why sign-in is refused.
create or replace function deactivate_user(person uuid) returns uuid[] ${withOwnersRights} as $$
declare
    ended uuid[];
begin
    update users set status = 'deactivated' where id = person and org_id = acting_org() and acting_as_admin();
    if not found then
        raise insufficient_privilege;
    end if;
    delete from password_links where user_id = person;
    with gone as (delete from sessions where user_id = person returning id)
    select coalesce(array_agg(id), '{}') into ended from gone;
    return ended;
end $$;
`;
