"""Creating, reading, updating and deleting policies."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from tallyport.errors import NotFoundError
from tallyport.models.policies import Policy
from tallyport.models.zones import Member, Zone
from tallyport.policies.errors import PolicyConflictError
from tallyport.policies.schemas import PolicyContent, PolicyDetail, PolicyUpdate
from tallyport.policies.search import index_policy


def create_policy(
    session: Session, *, author: Member, content: PolicyContent, now: datetime
) -> Policy:
    policy = Policy(
        **dict(content),
        zone_id=author.zone_id,
        created_by=author.email,
        updated_by=author.email,
        updated_at=now,
    )
    session.add(policy)
    session.flush()
    index_policy(session, policy=policy)
    return policy


def get_policy(
    session: Session, *, zone_id: UUID, policy_id: UUID, for_update: bool = False
) -> Policy:
    policy = session.get(Policy, policy_id, with_for_update=for_update)
    if policy is None or policy.zone_id != zone_id:
        raise NotFoundError(f"zoneId={zone_id} has no policy with id={policy_id}")
    return policy


def update_policy(
    session: Session, *, editor: Member, policy_id: UUID, update: PolicyUpdate, now: datetime
) -> Policy:
    policy = get_policy(session, zone_id=editor.zone_id, policy_id=policy_id, for_update=True)
    _check_edit_conflict(policy, base_version=update.version, editor=editor)
    policy.sqlmodel_update(update.model_dump(by_alias=False, exclude={"version"}))
    policy.version += 1
    policy.updated_by = editor.email
    policy.updated_at = now
    index_policy(session, policy=policy)
    return policy


def _check_edit_conflict(policy: Policy, *, base_version: int | None, editor: Member) -> None:
    """Without `base_version`, only the original text or the editor's own edit may be replaced."""
    if base_version is None:
        has_conflict = policy.version > 1 and policy.updated_by != editor.email
    else:
        has_conflict = base_version != policy.version
    if has_conflict:
        raise PolicyConflictError(
            f"The edit has version={base_version}, but the policy has version={policy.version}",
            {"version": policy.version, "updatedBy": policy.updated_by},
        )


def delete_policy(session: Session, *, zone_id: UUID, policy_id: UUID) -> None:
    session.delete(get_policy(session, zone_id=zone_id, policy_id=policy_id, for_update=True))


def build_policy_detail(policy: Policy, zone: Zone) -> PolicyDetail:
    detail = PolicyDetail.model_validate(policy)
    detail.updated_at = zone.to_local_time(policy.updated_at)
    return detail
