export const meetings = {
  "title": "Meeting rooms",
  "create": "New meeting",
  "edit": "Edit meeting",
  "editNamed": "Edit {{title}}",
  "liveNow": "Live now",
  "join": "Join",
  "joinFailed": "Couldn’t join",
  "hostedBy": "Hosted by {{name}}",
  "needsConnection": "You need a connection to join",
  "nobodyPresent": "Nobody is here yet",
  "presentCount_one": "{{count}} person in the room",
  "presentCount_other": "{{count}} people in the room",
  "participants": "Participants ({{total}})",
  "you": "You",
  "muted": "Muted",
  "handRaised": "Hand raised",
  "handsRaised_one": "{{name}} raised a hand",
  "handsRaised_other": "{{count}} hands raised",
  "reconnecting": "Reconnecting…",
  "ongoing": "Call in progress",
  "empty": {
    "title": "No meetings coming up",
    "message": "Meet for as long as you like, and share your screen"
  },
  "form": {
    "title": "Title",
    "startAt": "Starts",
    "invitees": "Invitees ({{total}})"
  },
  "cancel": {
    "title": "Cancel this meeting?",
    "message": "Everyone you invited will be told.",
    "action": "Cancel meeting",
    "keep": "Keep it"
  },
  "roles": {
    "host": "Host",
    "presenter": "Presenter"
  },
  "controls": {
    "mute": "Mute",
    "unmute": "Unmute",
    "cameraOn": "Start video",
    "cameraOff": "Stop video",
    "raiseHand": "Raise hand",
    "lowerHand": "Lower hand",
    "leave": "Leave",
    "shareScreen": "Share screen",
    "stopSharing": "Stop sharing",
    "flipCamera": "Flip camera",
    "useSpeaker": "Use the loudspeaker",
    "useEarpiece": "Use the earpiece",
    "audioOnly": "Audio only",
    "audioOnlyHint": "Saves data on a weak connection",
    "showVideo": "Show video again"
  },
  "sharing": {
    "own": "You’re sharing your screen",
    "other": "{{name}} is sharing",
    "expand": "Enlarge the shared screen",
    "shrink": "Show participants"
  },
  "denied": {
    "microphone": "The microphone isn’t allowed",
    "camera": "The camera isn’t allowed",
    "message": "You can still watch and listen.",
    "settings": "Settings"
  },
  "host": {
    "manage": "Manage {{name}}",
    "muteEveryone": "Mute everyone",
    "grantPresenter": "Make presenter",
    "revokePresenter": "Take back presenter",
    "remove": "Remove from the room",
    "removeTitle": "Remove {{name}}?",
    "removeMessage": "They won’t be able to join this room again."
  },
  "leave": {
    "title": "Leave the room?",
    "alone": "Leave, and let the others stay",
    "endForEveryone": "End for everyone"
  },
  "closed": {
    "left": "You left the room",
    "ended": "This meeting has ended",
    "removed": "The host removed you from this room",
    "joinedElsewhere": "You joined on another device"
  },
  "lesson": {
    "start": "Start lesson",
    "join": "Join lesson"
  },
  "call": {
    "voice": "Voice call",
    "video": "Video call",
    "ringing": "Ringing…",
    "accept": "Accept",
    "decline": "Decline",
    "busy": "They’re on another call",
    "ended": "Call ended"
  },
  "errors": {
    "meeting_ended": "This meeting has ended",
    "meeting_not_started": "You can join 15 minutes before it starts, or as soon as the host does.",
    "meeting_already_started": "This meeting has already started or ended",
    "meeting_full": "This room is full: it holds {{maxCount}} people",
    "meeting_host_only": "Only the host can do that",
    "meeting_not_joined": "You’re no longer in this room",
    "media_unavailable": "The meeting service isn’t answering. Try again, or tell your admin.",
    "presenter_required": "Ask the host to make you a presenter",
    "screen_already_shared": "Someone else is sharing their screen"
  }
};
