import type { content as english } from '@/i18n/en/content';

export const content: typeof english = {
  search: 'ค้นหาบทเรียน ข้อสอบ หรือตัวชี้วัด',
  standards: 'มาตรฐานการเรียนรู้',
  finished: 'เรียนจบแล้ว',
  kinds: { video: 'วิดีโอ', article: 'บทความ', pastExam: 'ข้อสอบเก่า' },
  minutes_one: '{{count}} นาที',
  minutes_other: '{{count}} นาที',
  readingMinutes_one: 'อ่าน {{count}} นาที',
  readingMinutes_other: 'อ่าน {{count}} นาที',
  questionCount_one: '{{count}} ข้อ',
  questionCount_other: '{{count}} ข้อ',
  unavailable: { badge: 'เลิกเผยแพร่' },
  picker: {
    add: 'เพิ่มบทเรียน',
    title: 'เลือกบทเรียน',
    remove: 'นำ {{title}} ออก',
    empty: 'ไม่พบบทเรียน ลองใช้คำอื่นหรือปิดตัวกรอง',
    showMore: 'ดูเพิ่มเติม',
  },
  errors: {
    lesson_unavailable: 'ผู้จัดทำเลิกเผยแพร่บทเรียนนี้แล้ว',
    unknown_standard: 'เลือกมาตรฐานจากรายการ',
  },
};
