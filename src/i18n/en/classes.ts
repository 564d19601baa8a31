export const classes = {
  "create": "Create class",
  "createSeveral": "Create {{total}} classes",
  "edit": "Edit class",
  "createWork": "Create work",
  "reuse": "Reuse an assignment",
  "files": "Files",
  "chat": "Class chat",
  "studentCount_one": "{{count}} student",
  "studentCount_other": "{{count}} students",
  "tabs": {
    "stream": "Stream",
    "work": "Classwork",
    "scores": "Scores",
    "members": "People"
  },
  "empty": {
    "title": "No classes yet",
    "teacher": "Create your first class to set work and teach online",
    "student": "Your classes appear here when a teacher adds you"
  },
  "form": {
    "name": "Class name",
    "nameHint": "For example, Maths 4",
    "subject": "Subject",
    "subjectHint": "The same every term, such as Maths",
    "subjectCode": "Subject code (optional)",
    "useCode": "Use {{code}}",
    "credits": "Credits (optional)",
    "creditsHint": "In steps of 0.5. 40 hours is 1 credit",
    "hours": "Hours (optional)",
    "hoursHint": "Teaching hours in the year",
    "term": "Term",
    "homerooms": "Homerooms",
    "homeroomsHint": "Each homeroom gets its own class, with its students already in it"
  },
  "archive": {
    "title": "Archived classes",
    "action": "Archive class",
    "question": "Archive {{name}}?",
    "effect": "Everyone can still read it, but nobody can post or submit. You can restore it later.",
    "restore": "Restore class",
    "banner": "This class is archived and read-only",
    "empty": "No archived classes",
    "emptyMessage": "Classes from earlier terms are kept here, with their work and scores"
  },
  "kinds": {
    "assignment": "Assignment",
    "exam": "Exam",
    "lesson": "Lesson"
  },
  "kindHints": {
    "assignment": "Students send text, photos or files",
    "exam": "Timed multiple choice, marked for you",
    "lesson": "A video or article from the catalogue",
    "reuse": "Start from one that you set before"
  },
  "work": {
    "due": "Due {{time}}",
    "closes": "Closes {{time}}",
    "opens": "Opens {{time}}",
    "posts": "Posts {{time}}",
    "noDueTime": "No due date",
    "minutes_one": "{{count}} min",
    "minutes_other": "{{count}} min",
    "noUnit": "Other work",
    "empty": "No work yet",
    "emptyTeacher": "Set an assignment, an exam or a lesson, and follow it here",
    "emptyStudent": "Work from your teacher appears here"
  },
  "stream": {
    "empty": "Nothing posted yet",
    "emptyTeacher": "Share news, files and links with the whole class",
    "emptyStudent": "Announcements and new work appear here",
    "posted": {
      "assignment": "New assignment",
      "exam": "New exam",
      "lesson": "New lesson"
    }
  },
  "announcement": {
    "title": "Announcement",
    "create": "Announce",
    "new": "New announcement",
    "edit": "Edit announcement",
    "options": "Announcement options",
    "text": "Message",
    "placeholder": "What should the class know?",
    "post": "Post",
    "pin": "Pin to the top",
    "unpin": "Unpin",
    "pinned": "Pinned",
    "edited": "Edited",
    "deleteQuestion": "Delete this announcement?",
    "deleteEffect": "Its comments are deleted too."
  },
  "comments": {
    "title": "Comments",
    "count_one": "{{count}} comment",
    "count_other": "{{count}} comments",
    "add": "Comment",
    "placeholder": "Comment to the class",
    "send": "Send",
    "empty": "No comments yet",
    "delete": "Delete comment",
    "deleteQuestion": "Delete this comment?"
  },
  "links": {
    "title": "Links",
    "add": "Add link",
    "numbered": "Link {{number}}",
    "remove": "Remove link {{number}}"
  },
  "resources": {
    "title": "Resources",
    "empty": "No links yet",
    "emptyTeacher": "Keep the sites that this class uses in one place",
    "emptyStudent": "Links from your teacher appear here",
    "name": "Name",
    "address": "Web address",
    "edit": "Edit link",
    "editNamed": "Edit {{title}}",
    "deleteQuestion": "Delete {{title}}?"
  },
  "people": {
    "teachers": "Teachers",
    "students": "Students",
    "empty": "Nobody is in this class yet",
    "noStudents": "This class has no students yet",
    "noSchoolStudents": "Your school has no students yet",
    "invite": "Invite students",
    "add": "Add people",
    "addHomeroom": "Add a homeroom",
    "addRole": {
      "student": "Add students",
      "teacher": "Add co-teachers"
    },
    "addCount": {
      "student_one": "Add {{count}} student",
      "student_other": "Add {{count}} students",
      "teacher_one": "Add {{count}} teacher",
      "teacher_other": "Add {{count}} teachers"
    },
    "remove": "Remove from class",
    "removeQuestion": "Remove {{name}}?",
    "removeEffect": "Their work and scores are kept, and come back if you add them again."
  },
  "rollCall": {
    "title": "Roll call",
    "history": "Past periods",
    "take": "Take roll",
    "save": "Save roll call",
    "saved": "Roll call saved",
    "attended": "{{attended}}/{{total}} periods",
    "allPresent": "Everyone present",
    "atRisk_one": "{{count}} student is near or below 80%",
    "atRisk_other": "{{count}} students are near or below 80%",
    "empty": "No roll calls yet",
    "emptyMessage": "Everyone starts as present, so you only tap the exceptions",
    "deleteQuestion": "Delete this roll call?",
    "deleteEffect": "The period no longer counts towards attendance.",
    "warnings": {
      "nearMinimum": "Near 80%",
      "belowMinimum": "Below 80%"
    },
    "statuses": {
      "present": "Present",
      "late": "Late",
      "excused": "Excused",
      "absent": "Absent"
    },
    "marks": {
      "present": "P",
      "late": "L",
      "excused": "E",
      "absent": "A"
    }
  },
  "errors": {
    "class_archived": "This class is archived and can’t be changed",
    "class_needs_teacher": "A class needs a teacher. Add another one first",
    "class_homeroom_unavailable": "Choose homerooms of this level and school year",
    "class_resource_limit": "A class can have up to {{limit}} links",
    "announcement_empty": "Write something, or add a file or link",
    "roll_call_in_future": "Choose today or an earlier date"
  }
};
