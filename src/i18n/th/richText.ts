import type { richText as english } from '@/i18n/en/richText';

export const richText: typeof english = {
  write: 'เขียนต่อ',
  preview: 'ดูตัวอย่าง',
  emptyPreview: 'ยังไม่มีเนื้อหาให้ดูตัวอย่าง',
  zoomImage: 'ขยายรูป {{alt}}',
  placeholderText: 'ข้อความ',
  tableTemplate: '| หัวข้อ 1 | หัวข้อ 2 |\n| --- | --- |\n| ข้อความ | ข้อความ |',
  tools: {
    bold: 'ตัวหนา',
    italic: 'ตัวเอียง',
    formula: 'สูตร',
    image: 'แทรกรูป',
    heading: 'หัวข้อ',
    bulletList: 'รายการแบบจุด',
    numberedList: 'รายการแบบตัวเลข',
    table: 'ตาราง',
    callout: 'กล่องเน้นใจความ',
  },
  formulaHelp: 'เขียนสูตรแบบ LaTeX ไว้ระหว่างเครื่องหมาย $ หรือใช้ $$ เพื่อแยกเป็นบรรทัดของตัวเอง',
  formulas: {
    power: 'เลขยกกำลัง',
    subscript: 'ตัวห้อย',
    fraction: 'เศษส่วน',
    root: 'รากที่สอง',
    operators: 'คูณและหาร',
    comparison: 'การเปรียบเทียบ',
    angle: 'มุม',
  },
  problemAtLine: 'บรรทัดที่ {{line}}: {{problem}}',
  problems: {
    invalidFormula: 'สูตรนี้ไม่ถูกต้อง ตรวจวงเล็บและคำสั่งอีกครั้ง',
    unsupportedFormulaCharacter: 'ใส่อักษรไทยในสูตรไม่ได้ ให้ย้ายไว้นอกเครื่องหมาย $',
    formulaLimit: 'สูตรยาวเกินไป หรือมีสูตรมากเกินไป',
    unavailableImage: 'แสดงรูปนี้ไม่ได้ แทรกรูปใหม่จากแถบเครื่องมือ',
    imageInTable: 'ใส่รูปในตารางไม่ได้ ให้ย้ายไว้ก่อนหรือหลังตาราง',
  },
  errors: {
    rich_text_invalid: 'สูตรหรือรูปในบรรทัดที่ {{line}} ต้องแก้ไข กดดูตัวอย่างเพื่อดูจุดที่ผิด',
  },
};
