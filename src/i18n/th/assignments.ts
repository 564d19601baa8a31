import type { assignments as english } from '@/i18n/en/assignments';

export const assignments: typeof english = {
  "title": "งานที่มอบหมาย",
  "sentAt": "ส่ง {{time}}",
  "points_one": "{{count}} คะแนน",
  "points_other": "{{count}} คะแนน",
  "waitingCount": "รอตรวจ {{total}}",
  "gradedCount": "ตรวจแล้ว {{total}}",
  "unsubmittedCount": "ยังไม่ส่ง {{total}}",
  "finishedCount": "เสร็จ {{doneCount}}/{{studentCount}}",
  "progress": "ตรวจแล้ว {{gradedCount}} รอตรวจ {{waitingCount}} จาก {{studentCount}} คน",
  "average": "เฉลี่ย {{score}}/{{maxScore}}",
  "noScores": "ยังไม่มีคะแนน",
  "remind": "เตือน",
  "remindAbout": "เตือนคนที่ยังไม่ส่ง {{title}}",
  "reminded_one": "เตือนนักเรียน {{count}} คนแล้ว",
  "reminded_other": "เตือนนักเรียน {{count}} คนแล้ว",
  "earlierVersions": "ฉบับก่อนหน้า",
  "hiddenFromStudents": "นักเรียนยังไม่เห็นงานนี้",
  "editAndPost": "แก้ไขและมอบหมาย",
  "deleteQuestion": "ลบ {{title}} ไหม",
  "deleteEffect_one": "งานและคะแนนของนักเรียน {{count}} คนจะถูกลบด้วย และกู้คืนไม่ได้",
  "deleteEffect_other": "งานและคะแนนของนักเรียน {{count}} คนจะถูกลบด้วย และกู้คืนไม่ได้",
  "tabs": {
    "submissions": "งานของนักเรียน",
    "brief": "คำสั่ง"
  },
  "status": {
    "draft": "ฉบับร่าง",
    "scheduled": "ตั้งเวลาไว้",
    "allGraded": "ตรวจครบ",
    "notSubmitted": "ยังไม่ส่ง",
    "notFinished": "ยังไม่เสร็จ",
    "missing": "ค้างส่ง",
    "missed": "ขาดสอบ",
    "submitted": "ส่งแล้ว",
    "finished": "เสร็จแล้ว",
    "late": "ส่งช้า",
    "returned": "ให้แก้ไข",
    "withdrawn": "ยกเลิกการส่ง"
  },
  "filters": {
    "all": "ทุกคน",
    "graded": "ตรวจแล้ว",
    "waiting": "รอตรวจ",
    "late": "ส่งช้า",
    "unsubmitted": "ยังไม่ส่ง",
    "returned": "ให้แก้ไข",
    "questions": "มีคำถาม",
    "empty": "ไม่มีนักเรียนในกลุ่มนี้"
  },
  "form": {
    "new": "มอบหมายงาน",
    "edit": "แก้ไขงาน",
    "title": "ชื่องาน",
    "brief": "คำสั่ง",
    "dueAt": "กำหนดส่ง",
    "maxScore": "คะแนนเต็ม",
    "unit": "หน่วยการเรียนรู้ (ไม่บังคับ)",
    "unitPlaceholder": "หน่วยที่ 3 ทฤษฎีบทพีทาโกรัส",
    "materials": "สื่อประกอบ",
    "lessons": "บทเรียน",
    "options": "ตัวเลือกเพิ่มเติม",
    "gradePart": "นับเป็นคะแนนช่วง",
    "gradePartByDate": "ตามวันกำหนดส่ง",
    "scheduledAt": "ตั้งเวลามอบหมาย",
    "scheduledAtHint": "เว้นว่างไว้หากต้องการมอบหมายทันที",
    "otherClasses": "มอบหมายห้องอื่นด้วย",
    "assign": "มอบหมาย",
    "schedule": "ตั้งเวลา",
    "saveDraft": "บันทึกร่าง",
    "draftSaved": "บันทึกฉบับร่างแล้ว",
    "scheduled": "ตั้งเวลามอบหมายแล้ว"
  },
  "reuse": {
    "empty": "ยังไม่มีงานให้ใช้ซ้ำ",
    "emptyMessage": "งานจากทุกห้องและทุกภาคเรียนของคุณจะแสดงที่นี่"
  },
  "work": {
    "title": "งานของฉัน",
    "answer": "คำตอบ",
    "files": "รูปถ่ายและไฟล์",
    "submit": "ส่งงาน",
    "resubmit": "ส่งงานอีกครั้ง",
    "uploading": "กำลังอัปโหลดไฟล์…",
    "fileFailed": "กดลองใหม่ หรือนำไฟล์ที่อัปโหลดไม่สำเร็จออกก่อน",
    "draftKept": "ฉบับร่างเก็บไว้ในเครื่องนี้จนกว่าจะกดส่ง",
    "offline": "ออฟไลน์อยู่ ทำงานต่อได้เลย แล้วค่อยกดส่งเมื่อมีเน็ต",
    "notSent": "งานยังส่งไม่สำเร็จ",
    "notSentMessage": "งานยังอยู่ครบในเครื่อง ตรวจสอบเน็ตแล้วกดส่งอีกครั้ง",
    "received": "ครูได้รับงานแล้ว",
    "returned": "ครูส่งงานกลับมาให้แก้ไข",
    "unsentChanges": "ในเครื่องมีส่วนที่แก้ไขแต่ยังไม่ได้ส่ง",
    "nothingSent": "ไม่มีงานที่ส่งผ่านแอป",
    "yourScore": "คะแนนที่ได้",
    "withdraw": "ยกเลิกการส่ง",
    "withdrawQuestion": "ยกเลิกการส่งงานไหม",
    "withdrawEffect": "แก้ไขแล้วส่งใหม่ได้ หากเป็นการส่งครั้งแรกและเลยกำหนดแล้ว จะนับว่าส่งช้า"
  },
  "grading": {
    "start_one": "เริ่มตรวจ {{count}} งาน",
    "start_other": "เริ่มตรวจ {{count}} งาน",
    "position": "{{filter}} {{position}} จาก {{total}}",
    "previousStudent": "คนก่อนหน้า",
    "nextStudent": "คนถัดไป",
    "previousPage": "หน้าก่อน",
    "nextPage": "หน้าถัดไป",
    "fullScreen": "ดูเต็มจอ",
    "score": "คะแนน",
    "decrease": "ลด 1 คะแนน",
    "increase": "เพิ่ม 1 คะแนน",
    "comment": "ความเห็น",
    "commentPlaceholder": "ความเห็นถึงนักเรียน",
    "paperHint": "หากนักเรียนส่งเป็นกระดาษ ให้คะแนนได้เลย",
    "return": "ส่งกลับไปแก้",
    "saveAndNext": "บันทึกและถัดไป",
    "finished": "บันทึกแล้ว ครบทุกคนในคิว",
    "empty": "ไม่มีงานรอตรวจ",
    "clear": "ล้างคะแนน",
    "clearQuestion": "ล้างคะแนนและความเห็นนี้ไหม",
    "changed": {
      "graded": "ครูอีกท่านให้ {{score}}/{{maxScore}} ไปแล้ว",
      "returned": "ครูอีกท่านส่งงานนี้กลับไปแก้แล้ว",
      "submitted": "งานมีการเปลี่ยนแปลง ด้านล่างคือฉบับล่าสุด",
      "withdrawn": "งานนี้ถูกยกเลิกการส่งแล้ว"
    },
    "changedMessage": "ของคุณยังไม่ได้บันทึก",
    "continue": "ใช้ของฉัน"
  },
  "savedComments": {
    "title": "ความเห็นที่บันทึกไว้",
    "save": "เก็บความเห็นนี้ไว้ใช้อีก",
    "delete": "ลบ “{{text}}”",
    "common": {
      "good": "ดีมาก",
      "showWorking": "แสดงวิธีทำด้วย",
      "checkAgain": "ตรวจคำตอบอีกครั้ง",
      "unclearPhoto": "รูปไม่ชัด ถ่ายใหม่นะ"
    }
  },
  "extension": {
    "title": "ขยายกำหนดส่ง",
    "dueAt": "กำหนดส่งใหม่",
    "hint": "เฉพาะ {{name}}",
    "until": "ขยายถึง {{time}}",
    "remove": "ยกเลิกการขยายเวลา"
  },
  "questions": {
    "title": "ข้อความส่วนตัว",
    "ask": "ถามครูเกี่ยวกับงานนี้",
    "awaitingReply": "รอครูตอบ",
    "from": "คำถามจาก {{name}}",
    "empty": "ยังไม่มีข้อความ",
    "placeholder": {
      "student": "พิมพ์ถามครู",
      "teacher": "พิมพ์ถึงนักเรียน"
    },
    "audience": {
      "student": "เพื่อนในห้องไม่เห็นข้อความเหล่านี้",
      "teacher": "นักเรียนคนอื่นไม่เห็นข้อความเหล่านี้"
    }
  },
  "toDo": {
    "title": "งานที่ต้องทำ",
    "subtitle": "รวมงานจากทุกวิชาไว้ในที่เดียว",
    "open": "ต้องทำ",
    "empty": "ไม่มีงานค้าง",
    "nothingDone": "ยังไม่มีงานที่ทำเสร็จ",
    "sections": {
      "missing": "ค้างส่ง",
      "today": "วันนี้",
      "thisWeek": "สัปดาห์นี้",
      "later": "ภายหลัง",
      "done": "เสร็จแล้ว"
    }
  },
  "errors": {
    "submission_empty": "พิมพ์คำตอบหรือแนบไฟล์ก่อนส่ง",
    "already_submitted": "คุณส่งงานนี้ไปแล้ว",
    "submission_changed": "ยังไม่ได้บันทึก เพราะงานนี้เปลี่ยนไประหว่างที่ตรวจ",
    "submission_not_withdrawable": "ครูตรวจงานนี้แล้ว จึงยกเลิกการส่งไม่ได้",
    "score_out_of_range": "ใส่คะแนนตั้งแต่ 0 ถึง {{maxScore}}",
    "max_score_below_scores": "มีนักเรียนได้ {{topScore}} คะแนนแล้ว คะแนนเต็มจึงต่ำกว่านี้ไม่ได้",
    "return_comment_required": "บอกนักเรียนด้วยว่าต้องแก้อะไร",
    "assignment_not_posted": "ต้องมอบหมายงานนี้ก่อน",
    "assignment_schedule_invalid": "เลือกเวลามอบหมายที่อยู่หลังเวลานี้และก่อนกำหนดส่ง",
    "extension_too_early": "เลือกเวลาหลังกำหนดส่งของทั้งห้อง",
    "assignment_reminded_recently": "เพิ่งเตือนไปเมื่อไม่ถึง 1 ชั่วโมงที่ผ่านมา",
    "saved_comment_limit": "บันทึกความเห็นได้ไม่เกิน {{limit}} ข้อความ"
  }
};
