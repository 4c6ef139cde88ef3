"""Generates demo reports, each with the history that it would have gathered by now."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.members.models import User
from berm.notifications.models import InboxItem, NotificationType
from berm.organisations.locking import allocate_report_numbers, allocate_report_versions
from berm.organisations.models import Organisation
from berm.projects.models import Project, ProjectStatus
from berm.reports.enums import PhotoStage, Priority, ReportStatus
from berm.reports.models import Comment, Report, StatusChange
from dev.seed.content import CONVERSATIONS, LANDMARKS, REJECTION_NOTE, WORK_TYPES, WorkType
from dev.seed.photos import PhotoSeeder

HISTORY_DAYS = 32
PRIORITY_WEIGHTS = {Priority.LOW: 2, Priority.NORMAL: 5, Priority.HIGH: 3, Priority.URGENT: 1}
# Each step's status, the role that takes it, and the maximum number of hours before it.
LIFECYCLE = [
    (ReportStatus.INSPECTED, Role.INSPECTOR, 60),
    (ReportStatus.PLANNED, Role.PLANNER, 70),
    (ReportStatus.IN_PROGRESS, Role.FIELD, 190),
    (ReportStatus.COMPLETED, Role.FIELD, 90),
    (ReportStatus.CLOSED, Role.INSPECTOR, 170),
]


@dataclass
class ReportSeeder:
    session: AsyncSession
    organisation: Organisation
    members: list[User]
    projects: list[Project]
    photos: PhotoSeeder
    random: Random
    now: datetime
    inbox_items: list[InboxItem] = field(default_factory=list)

    async def insert_reports(self) -> None:
        work_types = [work for work in WORK_TYPES for _ in range(work.report_count)]
        self.random.shuffle(work_types)
        ages_in_days = [self.random.uniform(0, HISTORY_DAYS) for _ in work_types]
        for work, age in zip(work_types, sorted(ages_in_days, reverse=True), strict=True):
            report = await self.insert_report(work, self.now - timedelta(days=age))
            self.add_history(report, work)
            report.project_id = self.choose_project_id(report)
        # The inbox is ordered by id, which follows the order of insertion.
        self.session.add_all(sorted(self.inbox_items, key=lambda item: item.created_at))

    def choose_member(self, *roles: Role) -> User:
        return self.random.choice([member for member in self.members if member.role in roles])

    def choose_project_id(self, report: Report) -> UUID | None:
        for project in self.projects:
            is_open = project.status is not ProjectStatus.CLOSED
            can_hold_report = is_open or report.status is ReportStatus.CLOSED
            if project.category == report.category and can_hold_report:
                return project.id if self.random.random() < 0.85 else None
        return None

    async def insert_report(self, work: WorkType, created_at: datetime) -> Report:
        random = self.random
        author = self.choose_member(Role.INSPECTOR, Role.FIELD)
        defect, description = random.choice(list(work.defects.items()))
        report = Report(
            org_id=self.organisation.id,
            client_id=uuid4(),
            number=allocate_report_numbers(self.organisation, 1)[0],
            version=allocate_report_versions(self.organisation, 1)[0],
            title=f"{defect} {random.choice(LANDMARKS)}",
            description=description,
            category=work.category,
            priority=random.choices(list(PRIORITY_WEIGHTS), list(PRIORITY_WEIGHTS.values()))[0],
            lat=round(random.gauss(work.centre[0], 0.006), 6),
            lng=round(random.gauss(work.centre[1], 0.011), 6),
            accuracy_m=random.randint(3, 12),
            created_by=author.id,
            created_at=created_at,
            updated_at=created_at,
        )
        self.session.add(report)
        await self.session.flush()
        self.session.add(
            build_activity_event(author, ActivityType.REPORT_CREATED, report.id, created_at)
        )
        self.photos.add_photos(report, author, work.scene, PhotoStage.BEFORE, random.randint(1, 2))
        if report.priority is Priority.URGENT:
            for role in (Role.ADMIN, Role.MANAGER):
                self.notify(
                    self.choose_member(role), author, report, NotificationType.URGENT_REPORT
                )
        return report

    def add_history(self, report: Report, work: WorkType) -> None:
        assignee = self.choose_member(Role.FIELD)
        for status, role, max_hours in LIFECYCLE:
            at = report.updated_at + timedelta(hours=self.random.uniform(2, max_hours))
            is_stalled = self.random.random() < 0.03
            if at > self.now or is_stalled:
                return
            actor = assignee if role is Role.FIELD else self.choose_member(role)
            report.updated_at = at
            if status is ReportStatus.INSPECTED and self.random.random() < 0.04:
                self.change_status(report, actor, ReportStatus.REJECTED, REJECTION_NOTE)
                return
            is_completion = status is ReportStatus.COMPLETED
            self.change_status(
                report, actor, status, work.completion_note if is_completion else None
            )
            if status is ReportStatus.PLANNED:
                self.schedule(report, actor, assignee)
            if is_completion:
                report.completed_at = at
                self.photos.add_photos(report, actor, work.scene, PhotoStage.AFTER, 1)

    def change_status(
        self, report: Report, actor: User, status: ReportStatus, note: str | None
    ) -> None:
        at = report.updated_at
        self.session.add(
            StatusChange(
                report_id=report.id,
                client_id=uuid4(),
                from_status=report.status,
                to_status=status,
                by_user_id=actor.id,
                note=note,
                at=at,
            )
        )
        report.status = status
        self.session.add(
            build_activity_event(actor, ActivityType.STATUS_CHANGED, report.id, at, status)
        )

    def schedule(self, report: Report, planner: User, assignee: User) -> None:
        report.assignee_id = assignee.id
        report.due_date = report.updated_at.date() + timedelta(days=self.random.randint(3, 9))
        self.notify(assignee, planner, report, NotificationType.ASSIGNMENT)
        if self.random.random() < 0.5:
            question, answer = self.random.choice(CONVERSATIONS)
            self.add_comment(report, planner, assignee, question)
            self.add_comment(report, assignee, planner, answer)

    def add_comment(self, report: Report, author: User, recipient: User, body: str) -> None:
        at = min(report.updated_at + timedelta(minutes=self.random.randint(2, 50)), self.now)
        report.updated_at = at
        self.session.add(
            Comment(
                report_id=report.id,
                client_id=uuid4(),
                author_id=author.id,
                body=body,
                created_at=at,
            )
        )
        self.session.add(build_activity_event(author, ActivityType.COMMENT_ADDED, report.id, at))
        self.notify(recipient, author, report, NotificationType.COMMENT, body)

    def notify(
        self,
        recipient: User,
        actor: User,
        report: Report,
        notification_type: NotificationType,
        excerpt: str | None = None,
    ) -> None:
        at = report.updated_at
        self.inbox_items.append(
            InboxItem(
                recipient_id=recipient.id,
                actor_id=actor.id,
                report_id=report.id,
                type=notification_type,
                excerpt=excerpt,
                created_at=at,
                read_at=at if self.now - at > timedelta(days=4) else None,
            )
        )
