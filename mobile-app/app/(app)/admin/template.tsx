export { TemplateScreen as default } from '../../../src/features/templates/TemplateScreen';
