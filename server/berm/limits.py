"""Input limits that the app also enforces. `npm run generate:api` exports every constant here."""

# Reports
TITLE_MIN_LENGTH = 3
TITLE_MAX_LENGTH = 120
DESCRIPTION_MAX_LENGTH = 4000
COMMENT_MAX_LENGTH = 2000
NOTE_MAX_LENGTH = 2000
PHOTOS_PER_REPORT = 10
PHOTO_LONG_EDGE_PIXELS = 2048

# Accounts and organisations
NAME_MAX_LENGTH = 80

# Projects and positions
PROJECT_CODE_MAX_LENGTH = 12
PROJECT_MAX_MEMBERS = 500
POSITION_MAX_AGE_HOURS = 8

# Exports and imports
EXPORT_MAX_REPORTS = 5000
