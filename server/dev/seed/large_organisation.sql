-- The rows of a large organisation. `large_organisation.py` runs each statement with parameters.

SELECT setseed(0.5);

INSERT INTO projects (id, org_id, code, name, category, status)
SELECT id, :org_id, 'P-' || number, 'District ' || number, 'road_maintenance', 'active'
FROM unnest(CAST(:project_ids AS uuid[])) WITH ORDINALITY AS project(id, number);

INSERT INTO project_members (project_id, user_id, added_at)
SELECT projects.id, users.id, :now
FROM projects JOIN users USING (org_id)
WHERE org_id = :org_id AND random() < 0.15;

-- Three years of reports, spread over 45 by 40 km.
WITH choices AS MATERIALIZED (
    SELECT
        CAST(:project_ids AS uuid[]) AS project_ids,
        CAST(:user_ids AS uuid[]) AS user_ids,
        CAST(:statuses AS text[]) AS statuses,
        CAST(:categories AS text[]) AS categories,
        CAST(:priorities AS text[]) AS priorities,
        ARRAY['Pothole', 'Blocked gully', 'Loose kerb', 'Leaning lamp post'] AS defects,
        ARRAY['Biltstraat', 'Europalaan', 'Vleutenseweg', 'Amsterdamsestraatweg'] AS streets
), drafts AS MATERIALIZED (
    SELECT
        number,
        :now - (1 - CAST(number AS float) / :report_count) * interval '1095 days' AS created_at,
        project_ids[ceil(random() * cardinality(project_ids))] AS project_id,
        user_ids[ceil(random() * cardinality(user_ids))] AS created_by,
        user_ids[ceil(random() * cardinality(user_ids))] AS assignee_id,
        statuses[ceil(random() * cardinality(statuses))] AS status,
        categories[ceil(random() * cardinality(categories))] AS category,
        priorities[ceil(random() * cardinality(priorities))] AS priority,
        concat_ws(' ', defects[ceil(random() * 4)], 'at', streets[ceil(random() * 4)], number % 300)
            AS title
    FROM choices, generate_series(1, CAST(:report_count AS integer)) AS number
)
INSERT INTO reports (
    id, org_id, client_id, number, version, title, description, category, project_id, priority,
    status, lat, lng, accuracy_m, assignee_id, due_date, created_by, created_at, updated_at,
    completed_at
)
SELECT
    gen_random_uuid(), :org_id, gen_random_uuid(), number, number, title,
    'Reported by a resident. Cones are in place until the crew arrives.',
    category, project_id, priority, status,
    51.88 + random() * 0.4, 4.85 + random() * 0.6, ceil(random() * 20),
    CASE WHEN status <> 'new' THEN assignee_id END,
    CASE WHEN status <> 'new' THEN CAST(created_at AS date) + 45 END,
    created_by, created_at, created_at,
    CASE WHEN status IN ('completed', 'closed') THEN created_at END
FROM drafts;

INSERT INTO activity_events (id, org_id, actor_id, type, target_id, at)
SELECT gen_random_uuid(), org_id, created_by, 'report_created', id, created_at
FROM reports WHERE org_id = :org_id;

INSERT INTO status_changes (id, report_id, client_id, from_status, to_status, by_user_id, at)
SELECT gen_random_uuid(), id, gen_random_uuid(), 'new', status, created_by, created_at
FROM reports WHERE org_id = :org_id AND :has_children AND status <> 'new';

INSERT INTO comments (id, report_id, client_id, author_id, body, created_at)
SELECT gen_random_uuid(), id, gen_random_uuid(), created_by, 'Seen on site.', created_at
FROM reports WHERE org_id = :org_id AND :has_children;

INSERT INTO photos (
    id, org_id, report_id, client_id, storage_path, width, height, stage, uploaded_by, taken_at
)
SELECT
    gen_random_uuid(), org_id, id, gen_random_uuid(), :storage_path, :width, :height, 'before',
    created_by, created_at
FROM reports WHERE org_id = :org_id AND :has_children;

INSERT INTO inbox_items (recipient_id, actor_id, report_id, type, created_at)
SELECT assignee_id, created_by, id, 'assignment', created_at
FROM reports
WHERE org_id = :org_id AND assignee_id IS NOT NULL AND created_at > :now - interval '90 days'
