import type { exams as english } from '@/i18n/en/exams';

import { authoringText } from './authoring';
import { sittingText } from './sitting';
import { teachingText } from './teaching';

export const exams: typeof english = {
  ...authoringText,
  ...sittingText,
  ...teachingText,
  exam: 'การสอบ',
  passage: 'บทอ่าน',
  explanation: 'คำอธิบาย',
  correctAnswer: 'คำตอบที่ถูก',
  keyIs: 'เฉลย {{label}}',
  bestScoreCounts: 'นับคะแนนครั้งที่ดีที่สุด',
  questionCount_one: '{{count}} ข้อ',
  questionCount_other: '{{count}} ข้อ',
  minutes_one: '{{count}} นาที',
  minutes_other: '{{count}} นาที',
  questionNumber: 'ข้อ {{number}}',
  questionPosition: 'ข้อ {{number}} จาก {{total}}',
  answeredOf: 'ตอบแล้ว {{answered}} จาก {{total}} ข้อ',
  nextQuestion: 'ข้อถัดไป',
  previousQuestion: 'ข้อก่อนหน้า',
  schedule: {
    opens: 'เปิดสอบ {{time}}',
    closes: 'ปิดสอบ {{time}}',
    closed: 'ปิดแล้ว {{time}}',
    noClosingTime: 'ไม่กำหนดเวลาปิด',
    resultsOnFinish: 'รู้ผลทันทีที่ส่ง',
    resultsReleased: 'ประกาศผลแล้ว',
    resultsManual: 'ครูจะประกาศผลภายหลัง',
    resultsAt: 'ประกาศผล {{time}}',
    phases: {
      scheduled: 'ยังไม่เปิด',
      open: 'เปิดอยู่',
      closed: 'ปิดแล้ว',
    },
  },
  errors: {
    exam_paper_incomplete: 'ชุดข้อสอบนี้ยังไม่มีคำถาม หรือมีข้อที่ยังไม่สมบูรณ์',
    exam_paper_too_long: 'ชุดข้อสอบนี้ยาวเกินไป กรุณาแบ่งเป็นสองชุด',
    exam_paper_changed: 'มีผู้อื่นแก้ไขข้อสอบชุดนี้ระหว่างที่คุณแก้ไขอยู่',
    exam_published_incomplete: 'ข้อสอบนี้เผยแพร่อยู่ ทุกข้อจึงต้องสมบูรณ์ก่อนบันทึก',
    exam_closes_too_early: 'เวลาปิดต้องอยู่หลังเวลาเปิด',
    exam_already_started: 'มีนักเรียนเริ่มสอบแล้ว จึงเปลี่ยนเวลาทำและการสลับข้อไม่ได้',
    exam_cannot_be_postponed: 'มีนักเรียนเริ่มสอบแล้ว จึงเลื่อนเวลาเปิดสอบออกไปไม่ได้',
    exam_not_open: 'ยังไม่ถึงเวลาสอบ',
    exam_closed: 'ปิดการสอบแล้ว',
    exam_no_attempts_left: 'ทำครบจำนวนครั้งแล้ว',
    exam_retake_started: 'นักเรียนเริ่มสอบใหม่ไปแล้ว จึงยกเลิกไม่ได้',
    exam_attempt_open: 'การสอบครั้งนี้ยังไม่เสร็จ',
    exam_no_late_answers: 'คำตอบชุดนี้ได้รับการพิจารณาแล้ว',
    exam_last_question: 'ต้องเหลือข้อที่นับคะแนนอย่างน้อยหนึ่งข้อ',
  },
};
