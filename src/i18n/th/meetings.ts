import type { meetings as english } from '@/i18n/en/meetings';

export const meetings: typeof english = {
  "title": "ห้องประชุม",
  "create": "นัดประชุม",
  "edit": "แก้ไขการประชุม",
  "editNamed": "แก้ไข {{title}}",
  "liveNow": "กำลังประชุม",
  "join": "เข้าร่วม",
  "joinFailed": "เข้าร่วมไม่สำเร็จ",
  "hostedBy": "จัดโดย {{name}}",
  "needsConnection": "ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะเข้าร่วมได้",
  "nobodyPresent": "ยังไม่มีใครอยู่ในห้อง",
  "presentCount_one": "อยู่ในห้อง {{count}} คน",
  "presentCount_other": "อยู่ในห้อง {{count}} คน",
  "participants": "ผู้เข้าร่วม ({{total}})",
  "you": "คุณ",
  "muted": "ปิดไมค์อยู่",
  "handRaised": "ยกมืออยู่",
  "handsRaised_one": "{{name}} ยกมือ",
  "handsRaised_other": "ยกมือ {{count}} คน",
  "reconnecting": "กำลังเชื่อมต่อใหม่…",
  "ongoing": "กำลังอยู่ในสาย",
  "empty": {
    "title": "ยังไม่มีการประชุม",
    "message": "ประชุมได้ไม่จำกัดเวลา พร้อมแชร์หน้าจอ"
  },
  "form": {
    "title": "หัวข้อ",
    "startAt": "เวลาเริ่ม",
    "invitees": "ผู้ได้รับเชิญ ({{total}})"
  },
  "cancel": {
    "title": "ยกเลิกการประชุมนี้ไหม",
    "message": "ทุกคนที่ได้รับเชิญจะได้รับแจ้ง",
    "action": "ยกเลิกการประชุม",
    "keep": "ไม่ยกเลิก"
  },
  "roles": {
    "host": "ผู้จัด",
    "presenter": "ผู้นำเสนอ"
  },
  "controls": {
    "mute": "ปิดไมค์",
    "unmute": "เปิดไมค์",
    "cameraOn": "เปิดกล้อง",
    "cameraOff": "ปิดกล้อง",
    "raiseHand": "ยกมือ",
    "lowerHand": "เอามือลง",
    "leave": "ออก",
    "shareScreen": "แชร์หน้าจอ",
    "stopSharing": "หยุดแชร์",
    "flipCamera": "สลับกล้อง",
    "useSpeaker": "เปิดลำโพง",
    "useEarpiece": "ปิดลำโพง",
    "audioOnly": "ใช้เสียงอย่างเดียว",
    "audioOnlyHint": "ประหยัดเน็ตเมื่อสัญญาณอ่อน",
    "showVideo": "แสดงวิดีโออีกครั้ง"
  },
  "sharing": {
    "own": "คุณกำลังแชร์หน้าจอ",
    "other": "{{name}} กำลังแชร์หน้าจอ",
    "expand": "ขยายหน้าจอที่แชร์",
    "shrink": "แสดงผู้เข้าร่วม"
  },
  "denied": {
    "microphone": "ยังไม่ได้อนุญาตให้ใช้ไมโครโฟน",
    "camera": "ยังไม่ได้อนุญาตให้ใช้กล้อง",
    "message": "คุณยังดูและฟังได้ตามปกติ",
    "settings": "ตั้งค่า"
  },
  "host": {
    "manage": "จัดการ {{name}}",
    "muteEveryone": "ปิดไมค์ทุกคน",
    "grantPresenter": "ให้เป็นผู้นำเสนอ",
    "revokePresenter": "ยกเลิกสิทธิ์ผู้นำเสนอ",
    "remove": "นำออกจากห้อง",
    "removeTitle": "นำ {{name}} ออกไหม",
    "removeMessage": "คนนี้จะกลับเข้าห้องนี้ไม่ได้อีก"
  },
  "leave": {
    "title": "ออกจากห้องไหม",
    "alone": "ออกคนเดียว ให้คนอื่นอยู่ต่อ",
    "endForEveryone": "จบการประชุมสำหรับทุกคน"
  },
  "closed": {
    "left": "คุณออกจากห้องแล้ว",
    "ended": "การประชุมจบแล้ว",
    "removed": "ผู้จัดนำคุณออกจากห้องนี้",
    "joinedElsewhere": "คุณเข้าร่วมจากอุปกรณ์อื่นแล้ว"
  },
  "lesson": {
    "start": "เริ่มสอน",
    "join": "เข้าเรียน"
  },
  "call": {
    "voice": "โทรด้วยเสียง",
    "video": "วิดีโอคอล",
    "ringing": "กำลังโทร…",
    "accept": "รับสาย",
    "decline": "ปฏิเสธ",
    "busy": "ปลายทางติดสายอื่นอยู่",
    "ended": "วางสายแล้ว"
  },
  "errors": {
    "meeting_ended": "การประชุมจบแล้ว",
    "meeting_not_started": "เข้าร่วมได้ก่อนเวลาเริ่ม 15 นาที หรือเมื่อผู้จัดเปิดห้อง",
    "meeting_already_started": "การประชุมนี้เริ่มหรือจบไปแล้ว",
    "meeting_full": "ห้องเต็มแล้ว รับได้ {{maxCount}} คน",
    "meeting_host_only": "เฉพาะผู้จัดเท่านั้นที่ทำได้",
    "meeting_not_joined": "คุณไม่ได้อยู่ในห้องนี้แล้ว",
    "media_unavailable": "ระบบประชุมไม่ตอบสนอง โปรดลองอีกครั้งหรือแจ้งผู้ดูแล",
    "presenter_required": "ขอให้ผู้จัดตั้งคุณเป็นผู้นำเสนอก่อน",
    "screen_already_shared": "มีคนอื่นกำลังแชร์หน้าจออยู่"
  }
};
